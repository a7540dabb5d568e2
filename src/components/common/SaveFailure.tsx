import { useSaveFailure } from '../../hooks/useSaveFailure';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

/** This notice stays on every screen for as long as a change exists only in memory. */
export function SaveFailure() {
  const failure = useSaveFailure();
  if (failure === null) return null;
  const { title, text, actions } = failure;
  return (
    <Notice strip tint="error" icon="content-save-alert-outline" lead={title} text={text}>
      {actions.map((action) => (
        <PillButton
          key={action.label}
          look={action === actions.at(-1) ? 'solid' : 'quiet'}
          label={action.label}
          onPress={action.run}
        />
      ))}
    </Notice>
  );
}
