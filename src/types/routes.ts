import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlaceFields } from './records';

export type PlaceDetailTab = 'visits' | 'menu' | 'notes';

export type TabParams = {
  Places: undefined;
  Journal: undefined;
  Explore: undefined;
  Ideas: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { placeId: string; tab?: PlaceDetailTab };
  /** Edits `placeId`, or creates a place that starts from `prefill`. */
  PlaceEditor: { placeId?: string; prefill?: Partial<PlaceFields> };
  /** Edits `visitId`, or creates a visit that starts with the place's dishes in `nameKeys`. */
  VisitEditor: { placeId: string; visitId?: string; nameKeys?: string[] };
  VisitDetail: { visitId: string };
  DishHistory: { placeId: string; nameKey: string };
  PhotoViewer: { fileNames: string[]; initialIndex: number };
  LogVisit: undefined;
  ImportPlaces: undefined;
};

export type StackScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Route
>;
