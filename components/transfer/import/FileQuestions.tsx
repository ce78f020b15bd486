import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import type { Answers, Questions } from '@/src/types/imports';

const OPTIONS = {
  weightUnit: ['kg', 'lb'],
  distanceUnit: ['km', 'mi'],
  girthUnit: ['cm', 'in'],
  dayOrder: ['dayFirst', 'monthFirst'],
  decimalMark: ['point', 'comma'],
} as const satisfies { [Key in keyof Required<Answers>]: readonly Answers[Key][] };

interface FileQuestionsProps {
  questions: Questions;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

/** Nothing is preselected: a wrong guess would go unnoticed in every row. */
export function FileQuestions({ questions, answers, onAnswer }: FileQuestionsProps): ReactElement[] {
  const { t } = useTranslation();
  return (Object.keys(OPTIONS) as (keyof Answers)[])
    .filter((key) => key in questions)
    .map((key) => (
      <Card key={key} look="primary" className="gap-2">
        <Text variant="smallStrong">{t(`imports.questions.${key}.text`, { example: questions[key] })}</Text>
        <Segments<string>
          label={t(`imports.questions.${key}.label`)}
          options={OPTIONS[key].map((value) => ({ value, label: t(`imports.questions.options.${value}`) }))}
          value={answers[key] ?? ''}
          onChange={(value) => onAnswer({ [key]: value })}
        />
      </Card>
    ));
}
