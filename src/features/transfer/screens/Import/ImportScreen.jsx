import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamGate } from '@features/teams';
import { useImport } from '../../hooks/useImport.js';
import { ColumnsStep } from './components/ColumnsStep.jsx';
import { DoneStep } from './components/DoneStep.jsx';
import { PreviewStep } from './components/PreviewStep.jsx';
import { QuestionStep } from './components/QuestionStep.jsx';
import { SourceStep } from './components/SourceStep.jsx';

function ImportSteps({ team, kind }) {
  const flow = { ...useImport(team.id, kind), team, kind };
  const [reopened, reopen] = useState(null);

  if (flow.result) return <DoneStep flow={flow} />;
  if (!flow.preview) return <SourceStep flow={flow} />;
  const question = reopened ?? flow.preview.questions[0];
  if (!question) return <PreviewStep flow={flow} onReopen={reopen} />;

  const Step = question.id === 'columns' ? ColumnsStep : QuestionStep;
  return (
    <Step
      flow={flow}
      question={question}
      onAnswer={async (value) => (await flow.answer(question.id, value)) && reopen(null)}
      onCancel={reopened && (() => reopen(null))}
    />
  );
}

function ImportScreen({ route: { params }, kind }) {
  const { t } = useTranslation('transfer');
  return (
    <TeamGate teamId={params.teamId} permission="importData" title={t(`${kind}.title`)}>
      {(team) => <ImportSteps team={team} kind={kind} />}
    </TeamGate>
  );
}

export const ImportRosterScreen = ({ route }) => <ImportScreen route={route} kind="roster" />;

export const ImportScheduleScreen = ({ route }) => <ImportScreen route={route} kind="schedule" />;
