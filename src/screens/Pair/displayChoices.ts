import type {NearbyDisplay, RememberedDevice} from '../../core';
import type {DisplayInfo} from '../../network';

export interface DisplayChoice extends NearbyDisplay {
  /** The code of the last link. It holds until that display's app restarts. */
  rememberedCode: string | null;
  /** True if this controller is connected to it now. */
  isLinked: boolean;
}

/** Lists each display once: a remembered one that is nearby counts as nearby. */
export function getDisplayChoices(
  nearbyDisplays: readonly NearbyDisplay[],
  rememberedDevices: readonly RememberedDevice[],
  linkedDisplays: readonly DisplayInfo[],
): {nearby: DisplayChoice[]; remembered: DisplayChoice[]} {
  function createChoice(display: NearbyDisplay): DisplayChoice {
    const isSame = (other: {deviceId: string}) =>
      other.deviceId === display.deviceId;
    return {
      ...display,
      rememberedCode: rememberedDevices.find(isSame)?.target.code ?? null,
      isLinked: linkedDisplays.find(isSame)?.status === 'connected',
    };
  }

  // A display that was announced twice, as after a restart, has two records.
  const nearbyById = new Map(
    nearbyDisplays.map(display => [display.deviceId, display]),
  );
  return {
    nearby: [...nearbyById.values()].map(createChoice),
    remembered: rememberedDevices
      .filter(({deviceId}) => !nearbyById.has(deviceId))
      .map(({deviceId, name, target}) =>
        createChoice({...target, deviceId, name, code: null}),
      ),
  };
}
