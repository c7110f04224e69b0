import type {Root} from 'react-dom/client';
import {App} from '../../src/App';
import {createStandIns} from '../services';
import {Watch} from '../watch/Watch';
import './device.css';
import {simulateFontScale} from './fontScale';
import {parseDeviceOptions} from './options';

/** device.css applies these to the safe-area library's probe element. */
function simulateInsets(insets: string): void {
  const padding =
    insets === 'notch'
      ? 'var(--notch-insets)'
      : `${insets.replaceAll(',', 'px ')}px`;
  document.body.style.setProperty('--insets', padding);
}

export function renderDevice(root: Root): void {
  const options = parseDeviceOptions(location.search);
  const {services, handle} = createStandIns(options);
  window.linelight = handle;
  document.body.classList.add('device');
  simulateInsets(options.insets);
  if (options.fontScale !== 1) {
    simulateFontScale(options.fontScale);
  }
  root.render(
    <>
      <App services={services} />
      {options.isWatchShown && <Watch deviceName={options.device} />}
    </>,
  );
}
