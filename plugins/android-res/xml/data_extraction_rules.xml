<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. The backup is made only where the screen lock encrypts it. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="SQLite/journal.db" />
    <include domain="file" path="SQLite/journal.db-wal" />
    <include domain="file" path="SQLite/journal.db-journal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
