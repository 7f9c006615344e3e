import { createTestServices } from '../../test/createTestServices';

test.each([
  ['an empty batch', [], 'statements is empty'],
  ['a blank statement', [{ sql: ' ' }], 'sql is blank'],
  ['two statements in one string', [{ sql: 'SELECT 1; SELECT 2' }], 'more than one statement'],
  ['an undefined parameter', [{ sql: 'SELECT ?', params: [undefined] }], 'params holds undefined'],
])('rejects %s', async (_, statements, expectedMessage) => {
  const { driver } = await createTestServices();

  await expect(driver.executeBatch(statements)).rejects.toThrow(expectedMessage);
});
