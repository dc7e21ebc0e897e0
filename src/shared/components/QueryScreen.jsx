import { Missing, QueryView } from './QueryView.jsx';
import { ScreenFrame } from './ScreenFrame.jsx';

/** For a screen that cannot start without its data, such as an edit form. `children(data)` draws its own frame. */
export function QueryScreen({ title, query, isAllowed = true, children }) {
  if (isAllowed && query.data) return children(query.data);
  return <ScreenFrame title={title}>{isAllowed ? <QueryView query={query} /> : <Missing />}</ScreenFrame>;
}
