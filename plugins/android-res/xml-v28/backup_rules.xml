<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="file" path="SQLite/journal.db" requireFlags="clientSideEncryption" />
  <include domain="file" path="SQLite/journal.db-wal" requireFlags="clientSideEncryption" />
  <include domain="file" path="SQLite/journal.db-journal" requireFlags="clientSideEncryption" />
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
