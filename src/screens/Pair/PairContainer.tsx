import {useState} from 'react';
import {Screen} from '../../components';
import {
  selectDisplays,
  selectNearbyDisplays,
  selectRememberedDevices,
  selectRole,
  type PairRole,
} from '../../core';
import {useActions, useAppSelector} from '../../hooks';
import {formatAddress} from '../../network';
import {sizes} from '../../theme';
import {Routes, type ScreenProps} from '../routes';
import {AttemptCard} from './AttemptCard';
import {getDisplayChoices, type DisplayChoice} from './displayChoices';
import {PairView} from './PairView';
import {useDisplaySearch} from './useDisplaySearch';
import {
  usePairing,
  useReturnToController,
  type PairingRequest,
} from './usePairing';
import {usePairLayout} from './usePairLayout';

export function PairContainer({navigation}: ScreenProps<'Pair'>) {
  const {servePages} = useActions();
  const {attempt, connect, dismiss} = usePairing();
  const returnToController = useReturnToController();
  const search = useDisplaySearch();
  const {hasTwoColumns} = usePairLayout();
  const [pairRole, setPairRole] = useState<PairRole>('director');
  const isAddingDisplay = useAppSelector(selectRole) === 'controller';
  const choices = getDisplayChoices(
    useAppSelector(selectNearbyDisplays),
    useAppSelector(selectRememberedDevices),
    useAppSelector(selectDisplays),
  );

  function askForCode(address: string, name?: string) {
    navigation.navigate(Routes.ENTER_CODE, {pairRole, address, name});
  }

  /** The user typed no code here, so a wrong one is an outdated one. */
  async function connectOrAskForCode(request: PairingRequest) {
    if ((await connect(request)) === 'Wrong code') {
      askForCode(formatAddress(request.target), request.name);
    }
  }

  function chooseDisplay(choice: DisplayChoice) {
    const {name, hosts, port} = choice;
    const code = choice.code ?? choice.rememberedCode;
    if (code === null) {
      askForCode(formatAddress(choice), name);
    } else {
      void connectOrAskForCode({target: {hosts, port, code}, pairRole, name});
    }
  }

  return (
    <Screen
      // Resets the scroll position, so that the attempt's card starts in view.
      key={attempt ? 'attempt' : 'list'}
      title={isAddingDisplay ? 'Add a display' : 'Pair a display'}
      onBack={navigation.goBack}
      maxWidth={hasTwoColumns ? sizes.wideContentMaxWidth : undefined}>
      {attempt ? (
        <AttemptCard
          attempt={attempt}
          dismissLabel="Choose another way"
          onConnect={connectOrAskForCode}
          onDismiss={dismiss}
        />
      ) : (
        <PairView
          {...choices}
          pairRole={pairRole}
          isAddingDisplay={isAddingDisplay}
          search={search}
          onRoleChange={setPairRole}
          onChoose={chooseDisplay}
          onScan={() => navigation.navigate(Routes.SCAN_QR, {pairRole})}
          onEnterCode={() => navigation.navigate(Routes.ENTER_CODE, {pairRole})}
          onUseComputer={() => {
            returnToController();
            servePages();
          }}
        />
      )}
    </Screen>
  );
}
