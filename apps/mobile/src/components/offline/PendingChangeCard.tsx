import { Image } from 'expo-image';
import { View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  IconButton,
  InlineError,
  showActionMenu,
  Text,
  type MenuAction,
} from '@/components/ui';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import { describeChange } from '@/offline/describeChange';
import { useLocalState, useOwnData } from '@/offline/hooks';
import type { QueueEntry } from '@/offline/types';
import { findCollision } from '@/offline/visitCollision';
import { createStyles } from '@/theme';

import { useChangeActions } from './useChangeActions';

const COLLISION_MESSAGE = 'You logged this café for the same day on another device.';

function getButtonVariant({ isDestructive }: MenuAction, index: number) {
  if (isDestructive) return 'danger';
  return index === 0 ? 'primary' : 'secondary';
}

export function PendingChangeCard({ entry }: { entry: QueueEntry }) {
  const styles = useStyles();
  const { photoFiles } = useDevice();
  const ownData = useOwnData();
  const snapshot = useLocalState((state) => state.snapshot);
  const description = describeChange(entry.mutation, ownData, snapshot);
  const collision = findCollision(entry, ownData);
  const actions = useChangeActions(entry, description, collision);
  const { icon, action, subject, text, photos = [] } = description;
  const { rejection } = entry;

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="accent" />
        </View>
        <View accessible style={styles.titles}>
          <Text variant="bodyStrong">{action}</Text>
          <Text variant="callout" color="textSecondary">
            {subject}
          </Text>
        </View>
        {!rejection && actions.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            label={`Options for ${action}: ${subject}`}
            variant="plain"
            onPress={() => showActionMenu({ title: action, actions })}
          />
        )}
      </View>
      {text ? <Text variant="callout">{text}</Text> : null}
      {photos.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={formatCount(photos.length, 'photo')}
          style={styles.wrappingRow}
        >
          {photos.map(({ id, fileName }) => (
            <Image key={id} source={photoFiles.getUri(fileName)} style={styles.photo} />
          ))}
        </View>
      )}
      {rejection && (
        <>
          <InlineError message={collision ? COLLISION_MESSAGE : rejection.message} />
          <View style={styles.wrappingRow}>
            {actions.map((buttonAction, index) => (
              <Button
                key={buttonAction.label}
                label={buttonAction.label}
                variant={getButtonVariant(buttonAction, index)}
                size="small"
                onPress={buttonAction.onPress}
                style={styles.button}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
  titles: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: '22%', maxWidth: 96, aspectRatio: 1, borderRadius: radius.field },
  button: { flexGrow: 1 },
}));
