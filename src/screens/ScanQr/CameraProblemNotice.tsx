import {CameraOffIcon, Notice} from '../../components';

const PROBLEMS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Linelight uses the camera only to read the QR code. Allow it in Settings, or type the code below.',
  },
  unavailable: {
    title: 'No camera is available',
    message: 'Type the code and the address below instead.',
  },
  failed: {
    title: 'The camera did not start',
    message: 'Another app may be using it. You can also type the code below.',
  },
};

type CameraProblem = keyof typeof PROBLEMS;

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  onOpenSettings(): void;
  onRetry(): void;
}

export function CameraProblemNotice({
  problem,
  onOpenSettings,
  onRetry,
}: CameraProblemNoticeProps) {
  const actions = {
    denied: {label: 'Open Settings', onPress: onOpenSettings},
    unavailable: undefined,
    failed: {label: 'Try the camera again', onPress: onRetry},
  };
  return (
    <Notice
      {...PROBLEMS[problem]}
      tone="warning"
      icon={CameraOffIcon}
      action={actions[problem]}
    />
  );
}
