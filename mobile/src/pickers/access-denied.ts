export type Access = 'gallery' | 'camera';

/** The user, or the phone's settings, refused the camera or the gallery. */
export class AccessDenied extends Error {
  override readonly name = 'AccessDenied';

  constructor(readonly access: Access) {
    super(`Access to the ${access} was denied`);
  }

  /** The picker's native errors about access all have PERMISSION in their code. */
  static from(error: unknown, access: Access): AccessDenied | null {
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    return code.includes('PERMISSION') ? new AccessDenied(access) : null;
  }
}
