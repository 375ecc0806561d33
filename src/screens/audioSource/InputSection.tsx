import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Meter } from '../../components/Meter';
import { Section } from '../../components/Section';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { INPUT_CHANNELS } from '../../services/engine/protocol';
import { devicesChosen, monitorSwitched } from '../../services/playback/playbackSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { LiveScope, useLive } from '../shared/LiveScope';

export function InputSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sourceType, monitor, devices } = useAppSelector((state) => state.playback.choice);
  const feedbackRisk = useAppSelector((state) => state.playback.report?.feedbackRisk ?? 'unknown');
  const isLive = sourceType === 'input';
  return (
    <Section title={t('source.monitoring')}>
      <SwitchRow
        label={t('source.monitor')}
        note={t(isLive ? 'source.monitorNote' : 'source.monitorUnused')}
        isOn={monitor}
        disabled={!isLive}
        onChange={(isOn) => dispatch(monitorSwitched(isOn))}
      />
      {isLive && (
        <LiveScope>
          <InputMeter />
        </LiveScope>
      )}
      {isLive && feedbackRisk !== 'none' && (
        <Banner tone="warning" message={t(`source.feedback.${feedbackRisk}`)} />
      )}
      <SelectRow
        label={t('source.channels')}
        value={devices.inputChannels}
        options={INPUT_CHANNELS.map((value) => ({
          value,
          label: t(`source.channelNames.${value}`),
          note: t(`source.channelNotes.${value}`),
        }))}
        onChange={(inputChannels) => dispatch(devicesChosen({ inputChannels }))}
      />
    </Section>
  );
}

function InputMeter() {
  const { t } = useTranslation();
  const { level, isClipping } = useLive().input;
  return (
    <Meter
      label={t('main.meters.input.label')}
      name={t('main.meters.input.name')}
      level={level}
      isClipping={isClipping}
    />
  );
}
