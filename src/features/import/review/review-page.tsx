import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button, Notice } from '@/src/components/ui';
import { problemText, useFormat } from '@/src/i18n';

import type { ImportRequest } from '../plan/plan-import';
import type { Summary } from '../plan/summary';
import { PlanList } from './plan-list';
import { ProgressState } from './progress-state';
import { QuestionCard } from './question-card';
import { usePlan } from './use-plan';
import { useSaving } from './use-saving';

interface ReviewPageProps {
  title: string;
  subtitle?: string;
  request: ImportRequest;
  onChange: (request: ImportRequest) => void;
  onSaved: (summary: Summary) => void;
  onBack: () => void;
  /** Shown above the rows. */
  children?: ReactNode;
}

/** Shows what a file or a pasted list would do, and then does it. */
export function ReviewPage({
  request,
  onChange,
  onSaved,
  children,
  ...header
}: ReviewPageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, error, progress = 0, planAgain } = usePlan(request);
  const { run, save, stop } = useSaving();
  const { kind, answers } = request;
  const savedSoFar = run
    ? t('transfer.review.saved', { done: format.count(run.done), total: format.count(run.total) })
    : '';

  if (run && !run.isOver) {
    return (
      <Page
        {...header}
        onBack={stop}
        footer={<Button key="stop" variant="secondary" label={t('transfer.review.stop')} onPress={stop} />}
      >
        <ProgressState
          title={t('transfer.review.saving')}
          message={savedSoFar}
          value={run.done / run.total}
        />
      </Page>
    );
  }
  if (!plan) {
    return (
      <Page {...header}>
        {error ? (
          <FailedState error={error} onRetry={planAgain} />
        ) : (
          <ProgressState title={t('transfer.review.checking')} value={progress} />
        )}
      </Page>
    );
  }

  const isAnswered = plan.questions.every(({ about }) => answers[about]);
  const count = plan.toSave.length;
  const action =
    count > 0
      ? t(`transfer.review.save.${kind}`, { count, number: format.count(count) })
      : t('transfer.review.nothing');
  const seePremium = { label: t('transfer.import.seePremium'), onPress: () => router.push('/shop') };

  return (
    <Page
      {...header}
      scroll={false}
      error={run?.problem && problemText(run.problem, t)}
      footer={
        <Button
          label={isAnswered ? action : t('transfer.review.answerFirst')}
          disabled={!isAnswered || count === 0}
          onPress={async () => ((await save(plan.toSave)) ? onSaved(plan) : planAgain())}
        />
      }
    >
      <PlanList summary={isAnswered ? plan : null}>
        {run && run.done > 0 && (
          <Notice tone="caution" title={savedSoFar} message={t('transfer.review.stopped')} />
        )}
        {children}
        {plan.questions.map((question) => (
          <QuestionCard
            key={question.about}
            question={question}
            answers={answers}
            onAnswer={(next) => onChange({ ...request, answers: next })}
          />
        ))}
        {plan.withheld && (
          <Notice
            message={t(`transfer.import.withheld.${kind}`)}
            action={kind === 'products' ? seePremium : undefined}
          />
        )}
      </PlanList>
    </Page>
  );
}
