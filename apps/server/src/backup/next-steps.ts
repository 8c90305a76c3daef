export const stepsAfterRestore = `All money is frozen, every member is signed out, and every support operator is disabled.
  1. Start the nodes. They ask the operators about the transfers that were open.
  2. Run "snp operator reset NAME" for each person whom you still trust.
  3. Run "snp reconcile" on each operator's statement of the lost days, up to today.
  4. Have two people book what is missing, in the console, and reconcile again.
  5. Suspend again whoever was suspended on the lost days. The nodes' logs name them,
     in lines that say "support changed the status of a member".
  6. Run "snp resume".`
