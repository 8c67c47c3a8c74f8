import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CablesPage } from './CablesPage';
import { EquipmentPage } from './EquipmentPage';
import { MaterialsPage } from './MaterialsPage';
import { CalculatorPage } from './CalculatorPage';
import { CameraListPage } from './CameraListPage';
import { CameraTemplatesPage } from './CameraTemplatesPage';
import { SensorPresetsPage } from './SensorPresetsPage';
import { AddPlanPage } from './AddPlanPage';
import { CalibrationPage } from './CalibrationPage';
import { CameraListImportPage } from './CameraListImportPage';
import { IncomingFileHandler } from './navigation/IncomingFileHandler';
import { ScreenScope } from './navigation/ScreenScope';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { PlanEditorPage } from './PlanEditorPage';
import { ProjectDefaultsPage } from './ProjectDefaultsPage';
import { ProjectOverviewPage } from './ProjectOverviewPage';
import { ProjectsPage } from './ProjectsPage';
import { ReplacePlanImagePage } from './ReplacePlanImagePage';
import { ReportPage } from './ReportPage';
import { ReportPreviewPage } from './ReportPreviewPage';
import type { RouteParams } from './routes';
import { SettingsPage } from './SettingsPage';

const Stack = createNativeStackNavigator<RouteParams>();

/** From iOS 26 a back swipe may start anywhere by default, which takes drags from the sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName="Projects"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      >
        <Stack.Screen name="Projects" component={ProjectsPage} />
        <Stack.Screen name="Calculator" component={CalculatorPage} />
        <Stack.Screen name="CameraList" component={CameraListPage} />
        <Stack.Screen name="CameraTemplates" component={CameraTemplatesPage} />
        <Stack.Screen name="SensorPresets" component={SensorPresetsPage} />
        {/* On iOS the back swipe would take over drags that start near a canvas's left edge. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="AddPlan" component={AddPlanPage} />
          <Stack.Screen name="Calibration" component={CalibrationPage} />
          <Stack.Screen name="ReplacePlanImage" component={ReplacePlanImagePage} />
          <Stack.Screen name="PlanEditor" component={PlanEditorPage} />
        </Stack.Group>
        <Stack.Screen name="Cables" component={CablesPage} />
        <Stack.Screen name="Equipment" component={EquipmentPage} />
        <Stack.Screen name="Materials" component={MaterialsPage} />
        <Stack.Screen name="ProjectOverview" component={ProjectOverviewPage} />
        <Stack.Screen name="ProjectDefaults" component={ProjectDefaultsPage} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen name="Report" component={ReportPage} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewPage} />
        <Stack.Screen name="CameraListImport" component={CameraListImportPage} />
      </Stack.Navigator>
      <IncomingFileHandler />
    </NavigationContainer>
  );
}
