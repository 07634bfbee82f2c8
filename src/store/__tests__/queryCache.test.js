import { serializeQueryCache } from '../queryCache';

function storeQueries(...states) {
  const queries = states.map((state, index) => ({ queryKey: [index], state }));
  return JSON.parse(serializeQueryCache({ clientState: { queries } })).clientState.queries;
}

test('only the first page of a list is stored', () => {
  const [query] = storeQueries({
    data: { pages: ['first', 'second'], pageParams: [null, 'cursor'] },
  });

  expect(query.state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('the oldest queries are left out when the cache exceeds one storage value', () => {
  const data = 'x'.repeat(250_000);

  const queries = storeQueries(
    { data, dataUpdatedAt: 1 },
    { data, dataUpdatedAt: 3 },
    { data, dataUpdatedAt: 2 },
  );

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([[1], [2]]);
});
