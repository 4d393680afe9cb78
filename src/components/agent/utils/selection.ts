/** What a row of the console's lists opens. */
export interface Selection {
  route: 'AgentThread' | 'AgentReview' | 'AgentBorrower';
  borrowerId: string;
}

export interface SelectionProps {
  /** The borrower who is open beside the list, on a wide window. */
  selectedId?: string;
  onSelect: (selection: Selection) => void;
}
