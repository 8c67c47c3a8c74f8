import { createStore } from 'zustand/vanilla';
import type { ProjectSessionState } from '../../../src/core/database/projectSession';
import type { Point } from '../../../src/core/geometry/point';
import type { ProjectDocument } from '../../../src/core/model/projectDocument';
import type { Settings } from '../../../src/core/model/settings';
import { Editor, type EditorSession } from '../../../src/features/editor/store/editor';
import { createPointerHandler } from '../../../src/features/editor/store/pointerHandler';
import type { Tool } from '../../../src/features/editor/tools/tool';
import { createPlanDocument, createProjectDocument, createSettings } from '../data/factories';

/** A session that keeps its document in memory and saves nothing. */
export function createMemorySession(document: ProjectDocument): EditorSession {
  const store = createStore<ProjectSessionState>(() => ({ document, saveStatus: 'saved' }));
  const getDocument = () => store.getState().document;
  return {
    store,
    getDocument,
    update: (transform) => store.setState({ document: transform(getDocument()) }),
  };
}

interface DriverOptions {
  tool?: Tool;
  settings?: Partial<Settings>;
  /** Screen dp per plan pixel. */
  scale?: number;
  session?: EditorSession;
  /** The user's answer to the question about the routes of deleted cameras. */
  routesAnswer?: 'delete' | 'keep';
}

/** Drives an editor with the pointer events of the canvas, in plan pixels, without rendering. */
export function createEditorDriver(
  content: Parameters<typeof createPlanDocument>[0] = {},
  options: DriverOptions = {},
) {
  const { tool, scale = 1, routesAnswer } = options;
  const session =
    options.session ??
    createMemorySession(createProjectDocument({ plans: [createPlanDocument(content)] }));
  const settings = createSettings(options.settings);
  const feedback = { snapCount: 0, questionCount: 0, notices: [] as string[] };
  const editor = new Editor(session, session.getDocument().plans[0].plan.id, {
    getSettings: () => settings,
    playSnap: () => feedback.snapCount++,
    showNotice: (message) => feedback.notices.push(message),
    askAboutRoutes: async () => {
      feedback.questionCount++;
      return routesAnswer;
    },
  });
  editor.subscribeToSession();
  if (tool) editor.activateTool(tool);

  const handlePointer = createPointerHandler(editor);
  const press = (point: Point) => handlePointer({ type: 'down', point, scale });
  const moveTo = (point: Point) => handlePointer({ type: 'move', point, scale });
  const release = (point: Point) => handlePointer({ type: 'up', point, scale });
  const cancel = () => handlePointer({ type: 'cancel', point: { x: 0, y: 0 }, scale });

  function sendTap(type: 'tap' | 'doubleTap', point: Point) {
    if (press(point) !== 'pan') release(point);
    handlePointer({ type, point, scale });
  }

  return {
    editor,
    session,
    feedback,
    press,
    moveTo,
    release,
    cancel,
    getDocument: () => editor.getState().document,
    getSelectedIds: () => [...editor.getState().selection],
    tap: (...points: Point[]) => points.forEach((point) => sendTap('tap', point)),
    doubleTap(point: Point) {
      sendTap('tap', point);
      sendTap('doubleTap', point);
    },
    drag(origin: Point, ...points: Point[]) {
      if (press(origin) === 'pan') return cancel();
      points.forEach(moveTo);
      return release(points[points.length - 1]);
    },
  };
}
