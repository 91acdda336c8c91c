/** @jsxImportSource react */
import { QueryClient, useQuery } from '@tanstack/react-query';

import { API_URL } from '../apiUrl';
import { listEmailMessages, listTestLogins } from '../serverClient';
import { CopyRow } from './CopyRow';

const MAX_CODE_COUNT = 2;
const POLL_INTERVAL_MS = 1500;

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false, networkMode: 'always' },
  },
});

export function TestLoginsPanel() {
  const { data: logins = [], isError } = useQuery(
    { queryKey: ['logins'], queryFn: () => listTestLogins(API_URL) },
    queryClient,
  );
  return (
    <section>
      <h2>Test logins</h2>
      <div className="card">
        {isError && <p className="row notice">The server at {API_URL} is not answering.</p>}
        {logins.map(({ email, description }) => (
          <CopyRow key={email} value={email}>
            <strong>{email}</strong>
            <small>{description}</small>
          </CopyRow>
        ))}
      </div>
    </section>
  );
}

export function EmailedCodesPanel() {
  const { data: messages = [] } = useQuery(
    { queryKey: ['messages'], queryFn: () => listEmailMessages(API_URL) },
    queryClient,
  );
  const codeMessages = messages.flatMap(({ code, ...message }) =>
    code ? [{ ...message, code }] : [],
  );
  return (
    <section>
      <h2>Emailed codes</h2>
      <div className="card" aria-live="polite">
        {codeMessages.length === 0 && (
          <p className="row notice">Ask for a sign-in code in the app, and it appears here.</p>
        )}
        {codeMessages.slice(0, MAX_CODE_COUNT).map(({ to, code, receivedAt }) => (
          <CopyRow key={to + receivedAt} value={code}>
            <strong className="code">{code}</strong>
            <small>
              {to} · {new Date(receivedAt).toLocaleTimeString()}
            </small>
          </CopyRow>
        ))}
      </div>
    </section>
  );
}
