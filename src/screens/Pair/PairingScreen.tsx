import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Screen} from '../../components';
import {EmergencyButton} from '../../components/timer';
import {selectRole} from '../../core';
import {useActions, useAppSelector, useServices} from '../../hooks';
import {useReturnToController} from './usePairing';

interface PairingScreenProps {
  title: string;
  maxWidth?: number;
  children: ReactNode;
}

/** A display can be added mid-end, so a controller keeps its Emergency stop here. */
export function PairingScreen(screenProps: PairingScreenProps) {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {sendCommand} = useActions();
  const returnToController = useReturnToController();
  const isController = useAppSelector(selectRole) === 'controller';

  function raiseEmergency() {
    sendCommand({type: 'emergency'});
    haptics.play('press');
    returnToController();
  }

  return (
    <Screen
      {...screenProps}
      onBack={navigation.goBack}
      footer={isController && <EmergencyButton onPress={raiseEmergency} />}
    />
  );
}
