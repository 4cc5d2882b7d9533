<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 8 the server could read a backup, so it gets none of the journal. -->
<full-backup-content>
  <exclude domain="file" path="." />
</full-backup-content>
