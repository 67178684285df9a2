alter table file_renditions
  drop constraint file_renditions_size_check,
  add check (size in ('thumbnail', 'medium', 'preview'));
