import {
  createAgent,
  createDuplicateApplicant,
  createNamedBorrower,
  createReviewApplicant,
  sendQuestion,
} from '../e2e/support/chat.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens, DESKTOP_SIZES } from './catalogue.ts';
import {
  createConversation,
  failRequests,
  hangRequests,
  stubRequests,
} from './supportSetup.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

const LONG_NAME = "Ma. Niña Dela Cruz-O'Neil Jr.";
const QUEUE_URL = /\/agent\/queue/;
const SUMMARY_URL = /\/agent\/borrowers\/[\w-]+$/;
const APPLICATION_URL = /\/application$/;
const AUDIT_URL = /\/audit(\?|$)/;
const MINUTE_MS = 60_000;

async function openConsole({ app, server }: Context) {
  await app.openSignedIn(await createAgent(server));
}

async function fillQueue(server: ServerDriver) {
  for (const [name, body] of [
    [
      LONG_NAME,
      'Hindi pa po pumapasok ang cash loan ko sa GCash. Kailan po kaya ito darating?',
    ],
    ['Jose Ramos', 'How do I pay at 7-Eleven?'],
  ] as const) {
    await sendQuestion(server, await createNamedBorrower(server, name), body);
    await server.advanceClock(7 * MINUTE_MS);
  }
}

/** States share a database, so a repeated name means its newest row. */
async function openThread({ app, server }: Context, isColleague = false) {
  const { agent } = await createConversation(server, 'Maria Santos');
  await app.openSignedIn(
    isColleague ? await createAgent(server, 'Bea Lim') : agent
  );
  await app
    .getButton(/Maria Santos.*0:\d\d/)
    .last()
    .click();
  await app.getText(/it counts as on time/).waitFor();
}

async function selectSearchResult(context: Context) {
  const { borrower, agent } = await createConversation(
    context.server,
    LONG_NAME
  );
  await context.app.openSignedIn(agent);
  await context.app.getField('Name or number').fill(borrower.phone);
  await context.app.getButton(/Approved/).click();
}

async function openSummary(context: Context) {
  await selectSearchResult(context);
  await context.app.getText('Recent payments').waitFor();
}

async function selectReview(context: Context, isDuplicate = false) {
  const { app, server } = context;
  const createApplicant = isDuplicate
    ? createDuplicateApplicant
    : createReviewApplicant;
  await createApplicant(server, LONG_NAME);
  await openConsole(context);
  await app.page.getByText(/^Reviews/).click();
  await app
    .getButton(isDuplicate ? /Duplicate ID/ : /Low income/)
    .first()
    .click();
}

async function openReview(context: Context, isDuplicate = false) {
  await selectReview(context, isDuplicate);
  await context.app.page
    .getByRole('img', { name: 'Selfie', exact: true })
    .waitFor();
}

defineScreens(
  'console',
  {
    'thread': async (context) => {
      await fillQueue(context.server);
      await openThread(context);
    },
    'no-selection': async (context) => {
      await openConsole(context);
      await context.app.getText('Choose a chat or an application').waitFor();
    },
    'review': (context) => openReview(context),
    'review-duplicate': (context) => openReview(context, true),
  },
  DESKTOP_SIZES
);

defineScreens('agent', {
  'queue': async (context) => {
    await fillQueue(context.server);
    await openConsole(context);
    await context.app
      .getText(/^Reply soon/)
      .first()
      .waitFor();
  },
  'queue-empty': async (context) => {
    await stubRequests(context.app, QUEUE_URL, { items: [], nextCursor: null });
    await stubRequests(context.app, /\/agent\/workload$/, {
      waitingChatCount: 0,
      reviewCount: 0,
    });
    await openConsole(context);
    await context.app.getText('No one is waiting').waitFor();
  },
  'queue-loading': async (context) => {
    await hangRequests(context.app, QUEUE_URL);
    await openConsole(context);
    await context.app.getText('Support').waitFor();
  },
  'queue-error': async (context) => {
    await failRequests(context.app, QUEUE_URL);
    await openConsole(context);
    await context.app.getButton('Retry').waitFor();
  },
  'queue-offline': async (context) => {
    await openConsole(context);
    await context.app.getText('Support').waitFor();
    await context.app.setDevice({ network: 'airplane' });
  },
  'reviews': async (context) => {
    await openConsole(context);
    await context.app.page.getByText(/^Reviews/).click();
    await context.app.getText('Low income').first().waitFor();
  },
  'search-empty': async (context) => {
    await openConsole(context);
    await context.app.getField('Name or number').fill('Zzyzx');
    await context.app.getText('No borrower found').waitFor();
  },
  'account': async (context) => {
    await openConsole(context);
    await context.app.getButton('My account').click();
  },
  'thread': (context) => openThread(context),
  'thread-claimed': (context) => openThread(context, true),
  'thread-offline': async (context) => {
    await openThread(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'summary': openSummary,
  'summary-loading': async (context) => {
    await hangRequests(context.app, SUMMARY_URL);
    await selectSearchResult(context);
    await context.app.page.getByLabel('Loading').last().waitFor();
  },
  'summary-error': async (context) => {
    await failRequests(context.app, SUMMARY_URL);
    await selectSearchResult(context);
    await context.app.getButton('Retry').waitFor();
  },
  'summary-offline': async (context) => {
    await openSummary(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'summary-loan': async (context) => {
    await openSummary(context);
    await context.app.getButton(/Cash loan/).click();
  },
  'freeze': async (context) => {
    await openSummary(context);
    await context.app.getButton('Freeze borrowing').click();
  },
  'audit': async (context) => {
    await openSummary(context);
    await context.app.getButton('Audit log').click();
    await context.app.getText('Viewed the summary').waitFor();
  },
  'audit-loading': async (context) => {
    await hangRequests(context.app, AUDIT_URL);
    await openSummary(context);
    await context.app.getButton('Audit log').click();
    await context.app.page.getByLabel('Loading').last().waitFor();
  },
  'audit-error': async (context) => {
    await failRequests(context.app, AUDIT_URL);
    await openSummary(context);
    await context.app.getButton('Audit log').click();
    await context.app.getButton('Retry').waitFor();
  },
  'review': (context) => openReview(context),
  'review-loading': async (context) => {
    await hangRequests(context.app, APPLICATION_URL);
    await selectReview(context);
    await context.app.page.getByLabel('Loading').last().waitFor();
  },
  'review-error': async (context) => {
    await failRequests(context.app, APPLICATION_URL);
    await selectReview(context);
    await context.app.getButton('Retry').waitFor();
  },
  'review-offline': async (context) => {
    await openReview(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'review-approve': async (context) => {
    await openReview(context);
    await context.app.getButton('Approve').click();
  },
  'review-approve-slow': async (context) => {
    await hangRequests(context.app, /\/application\/approve$/);
    await openReview(context);
    await context.app.getButton('Approve').click();
    await context.app.getButton(/^Approve ₱/).click();
  },
  'review-reject': async (context) => {
    await openReview(context);
    await context.app.getButton('Reject').click();
    await context.app.getButton('Reject application').click();
  },
  'review-move': async (context) => {
    await openReview(context, true);
    await context.app.getButton('Move account').click();
  },
  'review-decided': async (context) => {
    await openReview(context);
    await context.app.getButton('Approve').click();
    await context.app.getButton(/^Approve ₱/).click();
    await context.app.getText(/^Approved with/).waitFor();
  },
});
