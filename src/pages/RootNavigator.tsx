import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { IncomingFileHandler } from './navigation/IncomingFileHandler';
import { ScreenScope } from './navigation/ScreenScope';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { ProjectsPage } from './ProjectsPage';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName="Projects"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      >
        <Stack.Screen name="Projects" component={ProjectsPage} />
      </Stack.Navigator>
      <IncomingFileHandler />
    </NavigationContainer>
  );
}
