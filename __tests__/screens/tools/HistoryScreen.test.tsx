import { screen } from '@testing-library/react-native';
import moment from 'moment';

import { addResult } from '../../../src/reducers/history/historyThunks';
import { createDocumentStore } from '../../../src/services/storage/documentStore';
import { openFakeTool, openTool } from '../../support/openTool';
import { renderApp } from '../../support/renderApp';
import {
  createBenchmarkResult,
  createToolResult,
} from '../../support/toolResults';

const benchmark = createBenchmarkResult({
  createdAt: moment().subtract(1, 'day').toISOString(),
});
let app;

beforeEach(async () => {
  app = await openFakeTool('History', { isOffline: true });
  await app.dispatch(addResult(benchmark));
  await app.dispatch(addResult(createToolResult()));
});

test('the results of one day share a title', async () => {
  await app.dispatch(addResult(createToolResult({ target: 'example.org' })));

  await screen.findByText('example.org');
  expect(screen.getAllByText('Today')).toHaveLength(1);
  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
});

test('a filter hides the other tools', async () => {
  await app.press('DNS Benchmark', 'radio');

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.queryByText('example.com')).not.toBeOnTheScreen();
});

test('Delete in the sheet removes only that result', async () => {
  await app.press(/example\.com/);
  await app.press('Delete');

  expect(await app.readHistory()).toEqual([benchmark]);
});

test('Clear all empties History after a confirmation', async () => {
  await app.press('Clear all');
  await app.pressInDialog('Delete');

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

test("deleting an unreadable document keeps the other tools' results", async () => {
  await createDocumentStore(app.platform).writeDocuments({
    'history.ping': [{ id: 1 }],
  });
  app.unmount();
  app = await openTool(await renderApp({ platform: app.platform }), 'History');

  await app.press('Delete unreadable data');
  await app.pressInDialog('Delete');

  expect(await screen.findByText('example.com')).toBeOnTheScreen();
});
