// A stand-in for @dr.pogodin/react-native-fs, with the behaviour that its native code has.
import { dirname } from 'node:path';

export const LibraryDirectoryPath = '/app/Library';
export const DocumentDirectoryPath = '/app/files';
export const CachesDirectoryPath = '/app/cache';

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  freeSpace: 1e10,
};

beforeEach(() => {
  disk.files.clear();
  disk.directories.clear();
  disk.freeSpace = 1e10;
});

function getFile(path: string): Buffer {
  const bytes = disk.files.get(path);
  if (!bytes) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return bytes;
}

/** iOS gives the same error for a full disk as for a missing directory. */
function putFile(path: string, bytes: Buffer): void {
  if (!disk.directories.has(dirname(path)) || bytes.length > disk.freeSpace) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  disk.files.set(path, bytes);
}

export const mkdir = jest.fn(async (path: string) => void disk.directories.add(path));
export const exists = async (path: string) => disk.files.has(path) || disk.directories.has(path);
export const stat = async (path: string) => ({ size: getFile(path).length });
export const getFSInfo = async () => ({ freeSpace: disk.freeSpace });
export const readFile = async (path: string) => getFile(path).toString('base64');
export const read = async (path: string, length: number, position: number) =>
  getFile(path).toString('base64', position, position + length);

export const writeFile = jest.fn(async (path: string, base64: string) =>
  putFile(path, Buffer.from(base64, 'base64')),
);

export async function appendFile(path: string, base64: string): Promise<void> {
  putFile(
    path,
    Buffer.concat([disk.files.get(path) ?? Buffer.of(), Buffer.from(base64, 'base64')]),
  );
}

export async function copyFile(source: string, destination: string): Promise<void> {
  putFile(destination, getFile(source));
}

export async function moveFile(source: string, destination: string): Promise<void> {
  await copyFile(source, destination);
  disk.files.delete(source);
}

export async function unlink(path: string): Promise<void> {
  if (!disk.directories.delete(path) && !disk.files.delete(path)) {
    throw new Error('File does not exist');
  }
}

export async function readDir(directory: string) {
  if (!disk.directories.has(directory)) throw new Error('Folder does not exist');
  return [...disk.files.keys(), ...disk.directories]
    .filter((path) => dirname(path) === directory)
    .map((path) => ({
      name: path.slice(directory.length + 1),
      isFile: () => disk.files.has(path),
    }));
}
