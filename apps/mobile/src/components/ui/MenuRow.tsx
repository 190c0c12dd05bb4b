import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
}

function RowContent({ label, icon, description, isDestructive }: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'textPrimary'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface MenuRowProps extends RowContentProps {
  onPress: () => void;
  /** `null` for a row that acts at once instead of opening a screen. */
  trailingIcon?: IconName | null;
}

export function MenuRow({ onPress, trailingIcon = 'chevron-right', ...content }: MenuRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailingIcon && <Icon name={trailingIcon} size={20} color="textTertiary" />}
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

/** A card of menu, radio or switch rows, with dividers between them. */
export function MenuGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  group: { gap: 0, paddingVertical: 0 },
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
