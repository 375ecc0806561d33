import { lazy, Suspense, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppNavigation } from './useAppNavigation';

function FallbackScreen({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title="Gyrefold" onBack={() => navigation.goBack()}>
      <EmptyState isLoading={isLoading} message={t(isLoading ? 'common.loading' : 'common.screenFailed')} />
    </ScreenFrame>
  );
}

/** A screen whose module loads on first use. A failed download shows a message and leaves the app running. */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const FailedScreen: ComponentType<Props> = () => <FallbackScreen isLoading={false} />;
  const Screen = lazy(async () => ({ default: await importScreen().catch(() => FailedScreen) }));
  return function LazyScreen(props) {
    return (
      <Suspense fallback={<FallbackScreen isLoading />}>
        <Screen {...props} />
      </Suspense>
    );
  };
}
