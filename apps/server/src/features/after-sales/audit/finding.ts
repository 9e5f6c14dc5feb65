/** A row of an audit query. */
export interface Finding {
  subject: string;
  problem: string;
}
