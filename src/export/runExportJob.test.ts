import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { ExportJob } from './ExportJob';
import { deleteExportedFiles, runExportJob } from './runExportJob';
import { writeOutputFile } from './storageSpace';

const writeFiles: ExportJob = async (context) => {
  await context.services.files.writeBytes(context.getTemporaryUri('frame.png'), Uint8Array.of(1));
  await writeOutputFile(context, Uint8Array.of(1, 2, 3));
  return {};
};

function setUpRunner() {
  const services = createFakeServices();
  const controller = new AbortController();
  const options = { services, title: 'a/b', signal: controller.signal, onProgress() {} };
  const runJob = (job: ExportJob) => runExportJob(job, { ...options, format: 'gif' });
  return { files: services.files, controller, runJob };
}

test('a finished job leaves only its output', async () => {
  const { files, runJob } = setUpRunner();

  const file = await runJob(writeFiles);

  expect(files.listUris('cache')).toEqual([file.uri]);
});

test('the output is named after the title', async () => {
  const file = await setUpRunner().runJob(writeFiles);

  expect(decodeURIComponent(file.uri)).toMatch(/\/a b\.gif$/);
});

test('a second export of the same title keeps the first file', async () => {
  const { files, runJob } = setUpRunner();

  await runJob(writeFiles);
  await runJob(writeFiles);

  expect(files.listUris('cache')).toHaveLength(2);
});

test('a failed job leaves no file', async () => {
  const { files, runJob } = setUpRunner();

  const result = runJob(async (context) => {
    await writeFiles(context);
    throw new Error('Simulated failure');
  });

  await expect(result).rejects.toThrow('Simulated failure');
  expect(files.listUris('cache')).toEqual([]);
});

test('a job that is cancelled during its last write leaves no file', async () => {
  const { files, controller, runJob } = setUpRunner();

  const result = runJob((context) => writeFiles(context).finally(() => controller.abort()));

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(files.listUris('cache')).toEqual([]);
});

test('an export does not take the last space from autosave', async () => {
  const { files, runJob } = setUpRunner();
  files.availableByteCount = 1000;

  await expect(runJob(writeFiles)).rejects.toMatchObject({ code: 'ENOSPC' });
});

test('an unknown amount of free space does not prevent an export', async () => {
  const { files, runJob } = setUpRunner();
  files.availableByteCount = null;

  await expect(runJob(writeFiles)).resolves.toMatchObject({ byteCount: 3 });
});

test('deleteExportedFiles removes the output of earlier jobs', async () => {
  const { files, runJob } = setUpRunner();
  await runJob(writeFiles);

  await deleteExportedFiles(files);

  expect(files.listUris('cache')).toEqual([]);
});
