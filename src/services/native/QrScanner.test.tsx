import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {CameraQrScanner} from './QrScanner';

jest.mock('react-native-camera-kit-no-google', () => {
  const {createElement} = require('react');
  const {View} = require('react-native');
  return {
    CameraType: {Back: 'back'},
    Camera: (props: object) =>
      createElement(View, {...props, testID: 'camera'}),
  };
});

function renderScanner() {
  const props = {onScan: jest.fn(), onError: jest.fn()};
  render(<CameraQrScanner {...props} />);
  return {...props, camera: screen.getByTestId('camera')};
}

test('a scanned code is reported as its text', () => {
  const {camera, onScan} = renderScanner();

  fireEvent(camera, 'readCode', {nativeEvent: {codeStringValue: 'text'}});

  expect(onScan).toHaveBeenCalledWith('text');
});

test('a camera that fails to start is reported', () => {
  const {camera, onError} = renderScanner();

  fireEvent(camera, 'error', {nativeEvent: {errorMessage: 'In use'}});

  expect(onError).toHaveBeenCalledTimes(1);
});
