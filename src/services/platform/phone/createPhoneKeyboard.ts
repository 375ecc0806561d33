import type { Spec } from '../../engine/phone/specs/NativeGyrefold';
import type { HardwareKeyboard } from '../HardwareKeyboard';

export function createPhoneKeyboard(nativeModule: Spec): HardwareKeyboard {
  const reservedKeysBySubscription = new Map<object, readonly string[]>();
  const updateReservedKeys = () => nativeModule.reserveKeys([...reservedKeysBySubscription.values()].flat());
  return {
    onKeyPress(listener, reservedKeys = []) {
      const subscription = nativeModule.onKeyPress((press) => void listener(press));
      reservedKeysBySubscription.set(subscription, reservedKeys);
      updateReservedKeys();
      return () => {
        subscription.remove();
        reservedKeysBySubscription.delete(subscription);
        updateReservedKeys();
      };
    },
  };
}
