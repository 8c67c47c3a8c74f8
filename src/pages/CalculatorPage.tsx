import { Screen } from '../core/ui/Screen';
import { Calculator } from '../features/cameras/calculator/Calculator';
import type { PageProps } from './routes';

export function CalculatorPage({ navigation }: PageProps<'Calculator'>) {
  return (
    <Screen title="Camera calculator" onBack={navigation.goBack} isScrollable={false}>
      <Calculator onEditPresets={() => navigation.navigate('SensorPresets')} />
    </Screen>
  );
}
