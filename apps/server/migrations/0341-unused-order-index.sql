-- No query reads it, and Pay writes it for every line of a broadcast.
drop index order_lines_by_broadcast;
