import { Redirect } from 'expo-router';

import { useImport } from '@/api/imports';
import { CityPicker } from '@/components/imports/CityPicker';
import { CloseHeader, Screen } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { useImportStore } from '@/stores/importStore';

export default function ImportCityScreen() {
  const cafeImport = useImport(useImportStore((state) => state.importId)).data;
  if (!cafeImport) return <Redirect href="/import" />;

  return (
    <Screen>
      <CloseHeader overline="Import cafés" title="Add a city" />
      <CityPicker cafeImport={cafeImport} onAdded={navigateBack} />
    </Screen>
  );
}
