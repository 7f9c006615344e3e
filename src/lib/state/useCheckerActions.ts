import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RailPositions } from '../fit/schemas';
import {
  createCheckerValues,
  createGeometryValues,
  createNewCheckValues,
  type NewCheckMode,
} from '../forms/createFormValues';
import type { CheckerFormValues } from '../forms/formValues';
import { hasEnteredValues } from '../forms/hasEnteredValues';
import { formatLength } from '../length/formatLength';
import { getDeviceName, type Device } from '../records/device';
import type { SavedCheck } from '../records/savedCheck';
import { useChecker } from './CheckerProvider';
import { useSettings } from './SettingsProvider';
import { showToast } from './toast';

interface CheckerActions {
  startNewCheck(mode: NewCheckMode): void;
  applyDevice(device: Device): void;
  loadSavedCheck(check: SavedCheck): void;
  moveRails(positions: RailPositions): void;
}

/** The actions that replace typed values. Each applies at once and offers Undo in a toast. */
export function useCheckerActions(): CheckerActions {
  const { t } = useTranslation();
  const { form, replaceValues } = useChecker();
  const { defaultMarginMm } = useSettings().settings;

  return useMemo<CheckerActions>(() => {
    function replaceWithUndo(
      message: string,
      getValues: (current: CheckerFormValues) => CheckerFormValues,
    ): void {
      const previousValues = form.getState().values;
      replaceValues(getValues(previousValues));
      if (!hasEnteredValues(previousValues)) return;
      showToast(message, { label: t('common.undo'), onPress: () => replaceValues(previousValues) });
    }

    return {
      startNewCheck(mode) {
        replaceWithUndo(t('checker.toast.newCheck', { margin: defaultMarginMm }), current =>
          createNewCheckValues(current, mode, defaultMarginMm),
        );
      },
      applyDevice(device) {
        const deviceName = getDeviceName(device);
        replaceWithUndo(t('checker.toast.loaded', { name: deviceName }), current => ({
          ...current,
          ...createGeometryValues(device),
          deviceId: device.id,
          deviceName,
        }));
      },
      loadSavedCheck(check) {
        replaceWithUndo(t('checker.toast.loaded', { name: check.name }), () => ({
          ...createCheckerValues(check.input),
          savedCheckId: check.id,
        }));
      },
      moveRails(positions) {
        const front = formatLength(positions.frontRailMm);
        const rear = formatLength(positions.rearRailMm);
        replaceWithUndo(t('checker.toast.railsMoved', { front, rear }), current => ({
          ...current,
          frontRailMm: front,
          rearRailMm: rear,
        }));
      },
    };
  }, [form, replaceValues, defaultMarginMm, t]);
}
