import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsDark, usePalette } from '@/context/preferences';
import { ImportPlacesScreen } from '@/modules/import-module/screens/ImportPlacesScreen';
import { LogVisitScreen } from '@/modules/journal-module/screens/LogVisitScreen';
import { PhotoViewerScreen } from '@/modules/photo-module/screens/PhotoViewerScreen';
import { PlaceDetailScreen } from '@/modules/place-module/screens/PlaceDetailScreen';
import { PlaceEditorScreen } from '@/modules/place-module/screens/PlaceEditorScreen';
import { DishHistoryScreen } from '@/modules/visit-module/screens/DishHistoryScreen';
import { VisitDetailScreen } from '@/modules/visit-module/screens/VisitDetailScreen';
import { VisitEditorScreen } from '@/modules/visit-module/screens/VisitEditorScreen';
import type { StackParams } from '@/types/routes';

import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<StackParams>();

/** No screen is presented as a native modal: iOS could not show the app's dialogs above it. */
export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen
          name="PlaceDetail"
          component={PlaceDetailScreen}
          getId={({ params }) => params.placeId}
        />
        <RootStack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        <RootStack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <RootStack.Screen name="VisitEditor" component={VisitEditorScreen} />
        <RootStack.Screen name="DishHistory" component={DishHistoryScreen} />
        <RootStack.Screen name="LogVisit" component={LogVisitScreen} />
        <RootStack.Screen name="ImportPlaces" component={ImportPlacesScreen} />
        <RootStack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          // On iOS 26, panning a zoomed photo would otherwise start the swipe back.
          options={{ animation: 'fade', fullScreenGestureEnabled: false }}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
