export function encodeCanvas(canvas: HTMLCanvasElement, mimeType: string): Promise<Blob> {
  return new Promise((resolve, reject) =>
    canvas.toBlob((blob) => {
      if (blob) resolve(blob);
      else reject(new Error(`Cannot encode a ${canvas.width} × ${canvas.height} px canvas`));
    }, mimeType),
  );
}

export function createCanvas(width: number, height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), {
    width: Math.round(width),
    height: Math.round(height),
  });
}
