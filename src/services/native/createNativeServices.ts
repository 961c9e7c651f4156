import { Platform } from 'react-native';
import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { cryptography } from './cryptography';
import { databaseDriver } from './databaseDriver';
import { readDeviceLocale } from './deviceLocale';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { IosDatePicker } from './IosDatePicker';
import { keyStore } from './keyStore';
import { layoutDirection } from './layoutDirection';
import { PdfPreview } from './PdfPreview';
import { createPdfRenderer } from './pdfRenderer';
import { createPreferenceStore } from './preferenceStore';
import { shareSheet } from './shareSheet';

export function createNativeServices(): Services {
  return {
    databaseDriver,
    keyStore,
    preferenceStore: createPreferenceStore(),
    fileSystem,
    documentPicker,
    shareSheet,
    pdfRenderer: createPdfRenderer(),
    cryptography,
    clock: { getCurrentTime: () => new Date() },
    deviceLocale: readDeviceLocale(),
    layoutDirection,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    PdfPreview,
  };
}
