import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ChoiceChips } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import { readDay } from '../table/days';
import { readNumber } from '../table/numbers';
import type { Answers, Question } from '../table/spelling';

interface QuestionCardProps {
  question: Question;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

/** Shows both readings of one real value, so nobody has to know what a decimal mark is. */
export function QuestionCard({
  question: { about, row, text },
  answers,
  onAnswer,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('transfer.review.question', { text: format.leftToRight(text), row });

  const options =
    about === 'mark'
      ? (['.', ','] as const).map((value) => {
          const number = readNumber(text, 'rate', value);
          return { value, label: typeof number === 'string' ? format.editable(number, 'rate') : text };
        })
      : (['dayFirst', 'monthFirst'] as const).map((value) => {
          const day = readDay(text, value);
          return { value, label: day ? format.day(day) : text };
        });

  return (
    <Card>
      <AppText variant="strong">{label}</AppText>
      <ChoiceChips<string>
        label={label}
        options={options}
        value={answers[about] ?? null}
        onChange={(value) => onAnswer({ ...answers, [about]: value })}
      />
    </Card>
  );
}
