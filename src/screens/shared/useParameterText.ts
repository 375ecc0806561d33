import memoize from 'lodash-es/memoize';
import { useSyncExternalStore } from 'react';
import { i18n } from '../../services/language/i18n';
import { formatValue } from '../../services/patch/formatValue';
import { PARAMETERS, type ParameterId } from '../../services/patch/parameters';

function createParameterText(language: string) {
  const t = i18n.getFixedT(language);
  const choiceLabels: Partial<Record<string, string>> = t('parameters.choices', { returnObjects: true });
  const decimalMark = t('parameters.decimalMark');
  /** Gives a number a real minus sign, and the language's decimal mark. */
  const typeset = (text: string) => text.replace('-', '−').replace('.', decimalMark);

  return {
    typeset,
    /** Short enough to stand over a knob: "Size". */
    labelOf: memoize((id: ParameterId) => t(`parameters.fields.${PARAMETERS[id].field}.label`)),
    hintOf: (id: ParameterId) => t(`parameters.fields.${PARAMETERS[id].field}.hint`),
    /** Says which control it is: "Band 1 Size". */
    nameOf: memoize((id: ParameterId): string => {
      const { field, band } = PARAMETERS[id];
      const name = t(`parameters.fields.${field}.name`);
      return band === null ? name : t('parameters.ofBand', { band, name });
    }),
    textOf: (id: ParameterId, value: number): string => {
      const parameter = PARAMETERS[id];
      if (parameter.kind === 'range') return typeset(formatValue(parameter, value));
      // Note values read the same in every language, and have no label.
      const choice = (parameter.kind === 'choice' ? parameter.choices[value] : undefined) ?? String(value);
      return choiceLabels[choice] ?? choice;
    },
  };
}

const getParameterText = memoize(createParameterText);

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** The words for parameters and their values, in the user's language. All controls share one instance. */
export function useParameterText() {
  return useSyncExternalStore(subscribeToLanguage, () => getParameterText(i18n.language));
}
