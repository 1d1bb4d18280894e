import { parseAnswer } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text.tsx';
import { Column, Row } from '../../components/layout.tsx';

export function AnswerText({ answer }: { answer: string }): ReactNode {
  return (
    <Column gap="sm">
      {parseAnswer(answer).map(({ marker, spans }, lineIndex) => (
        <Row key={lineIndex} accessible align="flex-start">
          {marker !== null && (
            <AppText variant="label" color="accent" style={{ flexShrink: 0 }}>
              {marker}
            </AppText>
          )}
          <AppText selectable>
            {spans.map(({ text, isBold }, spanIndex) =>
              isBold ? (
                <AppText key={spanIndex} variant="label">
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
