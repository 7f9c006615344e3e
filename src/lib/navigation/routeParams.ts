import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CheckInput, Rack, RackSide } from '../fit/schemas';
import type { GeometryFormValues } from '../forms/formValues';
import type { Device } from '../records/device';

export type ExportSubject =
  | { type: 'check'; input: CheckInput; savedCheckId?: string }
  | { type: 'comparison'; rack: Rack; devices: Device[]; chartRail: RackSide };

export interface DeviceEditorParams {
  /** The device to edit. When omitted, the editor adds a device. */
  device?: Device;
  /** Prefills a new device with what was typed in the Checker. */
  checkerGeometry?: GeometryFormValues;
  isMountingExpanded?: boolean;
}

export type TabParams = {
  Checker: undefined;
  Library: { isPicker?: boolean; lastSavedAt?: string } | undefined;
  Saved: { lastSavedAt: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DeviceEditor: DeviceEditorParams;
  MeasurementGuide: { isReversed: boolean };
  Export: { subject: ExportSubject; timestamp: string };
  Comparison: { deviceIds: string[] };
  Import: undefined;
};

export type StackPageProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabPageProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
