import { useState } from 'react';

import { useCorrectCafe } from '@/api/reports';
import type { Cafe } from '@/api/types';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import {
  Button,
  CloseHeader,
  InlineError,
  MenuGroup,
  ScrollScreen,
  showToast,
  SwitchRow,
  TextField,
  useDiscardConfirmation,
} from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { parseCoordinates } from '@/map/coordinates';
import {
  buildCorrection,
  getCorrectionFields,
  type CorrectionFields,
} from '@/reports/cafeCorrection';

const COORDINATES_HINT = 'Latitude and longitude, such as 60.1699, 24.9384';

export function CafeCorrectionForm({ cafe }: { cafe: Cafe }) {
  const [initialFields] = useState(() => getCorrectionFields(cafe));
  const [fields, setFields] = useState(initialFields);
  const { mutate, isPending, error } = useCorrectCafe(cafe.id);
  const correction = buildCorrection(initialFields, fields);
  const hasEdits = Object.keys(correction).length > 0;
  const hasValidCoordinates = parseCoordinates(fields.coordinates) !== null;
  const { skipConfirmation } = useDiscardConfirmation(hasEdits);

  function saveCorrection() {
    mutate(correction, {
      onSuccess() {
        showToast('Café corrected');
        skipConfirmation();
        navigateBack();
      },
    });
  }

  const getFieldProps = (name: Exclude<keyof CorrectionFields, 'isClosed'>) =>
    ({
      value: fields[name],
      onChangeText: (text: string) => setFields({ ...fields, [name]: text }),
      error: error?.getFieldMessage(name),
      autoCorrect: false,
      returnKeyType: 'done',
    }) as const;

  return (
    <ScrollScreen
      header={<CloseHeader overline="Correct café" title={initialFields.name} />}
      footer={
        <>
          {error?.status === 400 ? (
            <InlineError message="Check the marked fields." />
          ) : (
            <ConnectionNotice activity="Correcting a café" error={error} />
          )}
          <Button
            label="Save correction"
            isLoading={isPending}
            disabled={!hasEdits || !hasValidCoordinates}
            onPress={saveCorrection}
          />
        </>
      }
    >
      <MenuGroup>
        <SwitchRow
          label="Closed for good"
          description="Leaves Explore. Visits and stamps stay."
          value={fields.isClosed}
          onChange={(isClosed) => setFields({ ...fields, isClosed })}
        />
      </MenuGroup>
      <TextField label="Name" autoCapitalize="words" {...getFieldProps('name')} />
      <TextField label="Address" autoCapitalize="words" {...getFieldProps('address')} />
      <TextField
        label="Opening hours"
        hint="Such as Mo-Fr 08:00-18:00; Sa 10:00-16:00"
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="words"
        {...getFieldProps('hoursText')}
      />
      <TextField
        label="Website"
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        {...getFieldProps('website')}
      />
      <TextField
        label="Coordinates"
        hint={COORDINATES_HINT}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        {...getFieldProps('coordinates')}
        error={hasValidCoordinates ? null : COORDINATES_HINT}
      />
    </ScrollScreen>
  );
}
