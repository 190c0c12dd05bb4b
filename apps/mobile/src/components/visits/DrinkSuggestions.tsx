import { Chip, ChipRow } from '@/components/ui';
import { foldText } from '@/lib/text';
import { rankDrinks } from '@/passport/growth';
import { useStamps } from '@/passport/useStamps';
import { createStyles } from '@/theme';
import { listDrinkSuggestions } from '@/visits/drinkSuggestions';

interface DrinkSuggestionsProps {
  value: string;
  onChange: (drink: string) => void;
}

export function DrinkSuggestions({ value, onChange }: DrinkSuggestionsProps) {
  const styles = useStyles();
  const ownDrinks = rankDrinks(useStamps()).map((drink) => drink.name);
  return (
    <ChipRow style={styles.row}>
      {listDrinkSuggestions(ownDrinks).map((drink) => {
        const isSelected = foldText(drink) === foldText(value);
        return (
          <Chip
            key={drink}
            label={drink}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? '' : drink)}
          />
        );
      })}
    </ChipRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The chips' touch targets are taller than the chips.
  row: { marginVertical: -spacing.xs },
}));
