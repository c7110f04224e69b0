import {useEffect, useState} from 'react';
import {selectSettings} from '../../core';
import {useAppSelector, useServices} from '../../hooks';

/**
 * False if voice mode is on and its language has no offline voice. The check
 * warms up the voice, which can stop the user's music on iOS, so it runs only
 * while mounted. An open timer prepares its own voice.
 */
export function useHasVoice(): boolean {
  const {speech} = useServices();
  const {soundMode, voiceLang} = useAppSelector(selectSettings);
  const [hasVoice, setHasVoice] = useState(true);

  useEffect(() => {
    if (soundMode !== 'voice') {
      return undefined;
    }
    let isCurrent = true;
    void speech.prepare(voiceLang).then(isAvailable => {
      if (isCurrent) {
        setHasVoice(isAvailable);
      }
    });
    return () => {
      isCurrent = false;
      setHasVoice(true);
    };
  }, [speech, soundMode, voiceLang]);

  return hasVoice;
}
