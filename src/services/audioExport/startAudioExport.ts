import { noop } from 'lodash-es';
import type { ServiceContext } from '../store/ServiceContext';

export const startAudioExport: (context: ServiceContext) => void = noop;
