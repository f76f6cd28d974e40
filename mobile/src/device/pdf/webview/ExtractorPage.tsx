'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';
import { createAnswerer } from './answerer';
import type { Asked, Bridge } from './messages';

/** Runs in a web view of its own, for one file. */
export default function ExtractorPage(props: Bridge & { asked: Asked; dom?: DOMProps }): null {
  const [answer] = useState(() => createAnswerer(props));
  const answerLatest = useEffectEvent(() => void answer(props.asked));
  useEffect(() => answerLatest(), [props.asked.id]);
  return null;
}
