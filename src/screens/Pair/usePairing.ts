import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import type {PairFailure, PairRole} from '../../core';
import {useActions} from '../../hooks';
import type {PairingTarget} from '../../network';
import {Routes, type ScreenProps} from '../routes';

export interface PairingRequest {
  target: PairingTarget;
  pairRole: PairRole;
  /** Unknown for a display that was scanned or typed. */
  name?: string;
}

export type ReportedFailure = Exclude<PairFailure, 'cancelled'>;

export interface PairingAttempt extends PairingRequest {
  /** Null while connecting. */
  failure: ReportedFailure | null;
}

/** Closes the pairing screens above an open Controller; otherwise has no effect. */
export function useReturnToController(): () => void {
  const navigation = useNavigation<ScreenProps<'Pair'>['navigation']>();
  return () => {
    if (navigation.getState().routes[0]?.name === Routes.CONTROLLER) {
      navigation.popTo(Routes.CONTROLLER);
    }
  };
}

/** Runs one pairing attempt at a time, and cancels it when the screen is left. */
export function usePairing() {
  const {pair, cancelPairing} = useActions();
  const returnToController = useReturnToController();
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);
  // A ref, since a camera reports the same code again before the next render.
  const pendingRequest = useRef<PairingRequest | null>(null);

  /** Cancels the attempt in progress, or clears the failure of the last one. */
  const dismiss = useCallback(() => {
    if (pendingRequest.current) {
      pendingRequest.current = null;
      cancelPairing();
    }
    setAttempt(null);
  }, [cancelPairing]);

  useFocusEffect(useCallback(() => dismiss, [dismiss]));

  async function connect(request: PairingRequest): Promise<PairFailure | null> {
    if (pendingRequest.current) {
      return 'cancelled';
    }
    pendingRequest.current = request;
    setAttempt({...request, failure: null});
    const failure = await pair(request.target, request.pairRole);
    if (pendingRequest.current !== request) {
      return 'cancelled';
    }
    pendingRequest.current = null;
    if (failure === null) {
      returnToController();
    } else {
      setAttempt(failure === 'cancelled' ? null : {...request, failure});
    }
    return failure;
  }

  return {attempt, connect, dismiss};
}
