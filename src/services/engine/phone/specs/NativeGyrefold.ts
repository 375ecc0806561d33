import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so this repeats the type in HardwareKeyboard.ts.
interface KeyPress {
  key: string;
  withCommand: boolean;
  withShift: boolean;
}

/** The C++ module in engine/turbomodule. */
export interface Spec extends TurboModule {
  sendCommand: (json: string) => void;
  /** Requests do disk I/O, so they run on a separate thread from commands. */
  sendRequest: (json: string) => void;
  /** Engine events and replies to requests, as JSON. */
  readonly onMessage: CodegenTypes.EventEmitter<string>;

  /** Stops the system from handling these keys, which are named as in `KeyboardEvent.key`. */
  reserveKeys: (keys: string[]) => void;
  readonly onKeyPress: CodegenTypes.EventEmitter<KeyPress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeGyrefold');
