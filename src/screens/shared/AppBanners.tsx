import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { READING_WIDTH, space, TOUCH_TARGET } from '../../components/theme';
import { connectionRequested } from '../../services/engine/connectionSlice';
import { noticeDismissed, type Notice } from '../../services/notices/noticesSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { PlaybackBanner } from '../audioSource/PlaybackBanner';

const INFO_SHOWN_MS = 5000;

/** The news that matters on whichever screen is open. */
export function AppBanners() {
  const notices = useAppSelector((state) => state.notices);
  const bannersOf = (tone: Notice['tone']) =>
    notices
      .filter((notice) => notice.tone === tone)
      .map((notice) => <NoticeBanner key={notice.messageKey} notice={notice} />);
  return (
    <View style={styles.column}>
      <EngineBanner />
      <PlaybackBanner />
      {bannersOf('error')}
      <View>
        <View style={styles.floating}>{bannersOf('info')}</View>
      </View>
    </View>
  );
}

function EngineBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.connection.status);
  if (status !== 'failed' && status !== 'stalled') return null;
  return (
    <Banner
      tone="error"
      message={t(status === 'failed' ? 'common.engineFailed' : 'common.engineStalled')}
      action={{ label: t('common.retry'), onPress: () => dispatch(connectionRequested()) }}
    />
  );
}

function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (notice.tone === 'error') return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed(notice.messageKey)), INFO_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
  return (
    <Banner
      tone={notice.tone}
      message={t(notice.messageKey, { replace: notice.values, count: notice.values?.count })}
      onDismiss={() => dispatch(noticeDismissed(notice.messageKey))}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    zIndex: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.m,
  },
  // News that leaves by itself floats under the title bar, or the screen would jump beneath a finger.
  floating: { position: 'absolute', top: TOUCH_TARGET + space.m, width: '100%' },
});
