import { useWindowDimensions, View } from 'react-native';

import { PhotoField } from '@/components/photos/PhotoField';
import {
  Banner,
  Button,
  Card,
  CloseHeader,
  Divider,
  InlineError,
  ScrollScreen,
  TextField,
} from '@/components/ui';
import { createStyles } from '@/theme';
import { useVisitForm, type VisitFormOptions } from '@/visits/useVisitForm';
import { MAX_NOTE_LENGTH } from '@/visits/visitForm';

import { DateButton } from './DateButton';
import { DateError } from './DateError';
import { DrinkSuggestions } from './DrinkSuggestions';
import { GoBackQuestion } from './GoBackQuestion';
import { StarRating } from './StarRating';
import { VisibilityField } from './VisibilityField';

/** With less width than this, multiplied by the text scale, the drink wraps under the date. */
const MIN_DRINK_WIDTH = 136;

export function VisitForm({ cafe, visit, onSaved }: VisitFormOptions) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const form = useVisitForm({ cafe, visit, onSaved });
  const { values, setValues, errors } = form;

  return (
    <ScrollScreen
      header={<CloseHeader overline={visit ? 'Edit visit' : 'Log visit'} title={cafe.name} />}
      footer={
        <>
          <InlineError message={form.submitError} />
          <Button
            label={visit ? 'Save changes' : 'Save visit'}
            isLoading={form.isBusy}
            onPress={form.saveVisit}
          />
        </>
      }
    >
      {form.isRestored && <Banner icon="history" message="Your unsaved draft is back." />}
      <Card style={styles.ratings}>
        <StarRating
          label="The cup"
          value={values.cupScore}
          error={errors.cupScore}
          onChange={(cupScore) => setValues({ cupScore })}
        />
        <StarRating
          label="The room"
          value={values.roomScore}
          error={errors.roomScore}
          onChange={(roomScore) => setValues({ roomScore })}
        />
        <Divider />
        <GoBackQuestion
          value={values.wouldGoBack}
          error={errors.wouldGoBack}
          onChange={(wouldGoBack) => setValues({ wouldGoBack })}
        />
      </Card>
      <View style={styles.dateAndDrink}>
        <DateButton
          value={values.visitedOn}
          today={form.today}
          isInvalid={errors.visitedOn !== undefined}
          onChange={(visitedOn) => setValues({ visitedOn })}
        />
        <TextField
          label="Drink"
          isLabelHidden
          icon="coffee-outline"
          placeholder="Your drink"
          autoCapitalize="sentences"
          autoComplete="off"
          returnKeyType="done"
          value={values.drink}
          error={errors.drink}
          onChangeText={(drink) => setValues({ drink })}
          containerStyle={[styles.drink, { flexBasis: MIN_DRINK_WIDTH * fontScale }]}
        />
      </View>
      <DateError message={errors.visitedOn} duplicateVisitId={form.duplicateVisit?.id} />
      <DrinkSuggestions value={values.drink} onChange={(drink) => setValues({ drink })} />
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="A note: how it tasted, where to sit…"
        autoCapitalize="sentences"
        characterLimit={MAX_NOTE_LENGTH}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => setValues({ note })}
      />
      <PhotoField draftPhotos={form.draftPhotos} />
      <VisibilityField
        value={values.visibility}
        isVisitHidden={visit?.hidden ?? false}
        onChange={(visibility) => setValues({ visibility })}
      />
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  ratings: { gap: 10 },
  dateAndDrink: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  drink: { flexGrow: 1, flexShrink: 1 },
}));
