package database

import (
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// dialector is GORM's SQLite dialect with statements that are compiled only once.
type dialector struct {
	sqlite.Dialector
}

// BindVarTo writes each parameter with a unary plus. That leaves its value unchanged, and hides it
// from the query planner, which otherwise recompiles most joins at every execution.
func (dialector) BindVarTo(writer clause.Writer, _ *gorm.Statement, _ any) {
	// writer is a strings.Builder, which cannot fail.
	_, _ = writer.WriteString("+?")
}
