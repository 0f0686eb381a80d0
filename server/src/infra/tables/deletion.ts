/** An account that is closed, and whose rows and files are being removed. */
export interface ErasureRow {
  /** The job's subject. It is not the user's id, since the job outlasts the user. */
  id: string;
  userId: string;
  leavesMemories: 0 | 1;
}

export interface DeletionTables {
  erasures: ErasureRow;
  /** Who has handed a palace on. What they hung there stays when their account goes. */
  formerOwners: { palaceId: string; userId: string };
}
