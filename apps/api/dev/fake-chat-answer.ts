import { setTimeout } from 'node:timers/promises';
import type { StreamRequest } from '../src/adapters/vision-model/completion-client.ts';

const WORD_DELAY_MS = 30;

const SAMPLE_ANSWERS = {
  en: `This is a **sample answer**: no AI is connected, so every question gets this text.

Three snacks with plenty of protein:
- **Skyr** with berries
- Apple slices with **peanut butter**
- A **boiled egg** on wholegrain bread`,
  de: `Das ist eine **Beispielantwort**: Es ist keine KI verbunden, daher bekommt jede Frage diesen Text.

Drei Snacks mit viel Protein:
- **Skyr** mit Beeren
- Apfelspalten mit **Erdnussbutter**
- Ein **gekochtes Ei** auf Vollkornbrot`,
};

export async function* streamFakeChatAnswer({
  systemPrompt,
  signal,
}: StreamRequest): AsyncIterable<string> {
  const answer = SAMPLE_ANSWERS[systemPrompt.includes('Answer in German') ? 'de' : 'en'];
  for (const word of answer.split(/(?= )/)) {
    yield await setTimeout(WORD_DELAY_MS, word, { signal });
  }
}
