import type { PageSize } from '../../../core/services/services';
import { createSpace, type Block } from './blocks';

interface PlacementOptions {
  /** Dropped at the top of a page. */
  readonly spaceBeforePt?: number;
  /** Printed first when the block has to start a new page, such as a table's header. */
  readonly continuation?: Block;
}

/** Fills pages top to bottom. WebKit cannot repeat headers or number pages, so this does. */
export class PageFlow {
  readonly widthPt: number;
  readonly pageHeightPt: number;
  private readonly pages: string[] = [];
  private currentHtml = '';
  private usedHeightPt = 0;
  private hasContent = false;

  constructor(contentSize: PageSize) {
    this.widthPt = contentSize.widthPt;
    this.pageHeightPt = contentSize.heightPt;
  }

  get remainingHeightPt(): number {
    return this.pageHeightPt - this.usedHeightPt;
  }

  /** Does nothing on a page without content, so no page is blank. */
  startPage(): void {
    if (this.hasContent) this.breakPage();
  }

  /** Starts a page unless `heightPt` still fits on this one. */
  ensureSpace(heightPt: number): void {
    if (heightPt > this.remainingHeightPt) this.startPage();
  }

  /** Adds a block that the first section follows on the same page, even if it starts a page. */
  addMasthead(block: Block): void {
    this.appendBlock(block);
  }

  addBlock(block: Block, { spaceBeforePt = 0, continuation }: PlacementOptions = {}): void {
    const spacePt = this.hasContent ? spaceBeforePt : 0;
    if (this.usedHeightPt > 0 && spacePt + block.heightPt > this.remainingHeightPt) {
      this.breakPage();
      if (continuation) this.appendBlock(continuation);
    } else if (spacePt > 0) {
      this.appendBlock(createSpace(spacePt));
    }
    this.appendBlock(block);
    this.hasContent = true;
  }

  /** The content of each page. */
  listPages(): string[] {
    return this.usedHeightPt > 0 ? [...this.pages, this.currentHtml] : this.pages;
  }

  private appendBlock({ html, heightPt }: Block): void {
    this.currentHtml += html;
    this.usedHeightPt += heightPt;
  }

  private breakPage(): void {
    this.pages.push(this.currentHtml);
    this.currentHtml = '';
    this.usedHeightPt = 0;
    this.hasContent = false;
  }
}
