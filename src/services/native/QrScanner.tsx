import React from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CameraType,
  type CodeFormat,
} from 'react-native-camera-kit-no-google';
import type {QrScannerProps} from '../device';

const CODE_FORMATS: CodeFormat[] = ['qr'];
const SCAN_INTERVAL_MS = 300;

export function CameraQrScanner({onScan, onError}: QrScannerProps) {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={CODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      onError={() => onError()}
    />
  );
}
