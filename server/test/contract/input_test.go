package contract

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

// variant is a valid request in which one body field or parameter has been changed.
type variant struct {
	field   string
	request request
}

func TestInvalidValueIsNamedAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.forEachOperation(func(operation operation, row operationRow) {
		// Refused writes count against the write limit, which a restart resets.
		f.server.Restart()
		for _, variant := range listInvalidVariants(operation, row.request) {
			response := operation.sendRequest(f.getAuthorizedClient(row), variant.request)

			description := fmt.Sprintf("%s with %.300v: %s", operation.ID, fmt.Sprint(variant.request), response.Body)
			require.Equal(t, http.StatusUnprocessableEntity, response.Status, description)
			assert.Equal(t, []string{variant.field}, listNamedFields(t, response), description)
			require.False(t, f.hasChanges(), description)
		}
	})
}

func TestExtremeValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.forEachOperation(func(operation operation, row operationRow) {
		for _, variant := range listVariants(operation, row.request, schema.listExtremeStrings, schema.listExtremeValues) {
			f.revertChanges()

			response := operation.sendRequest(f.getAuthorizedClient(row), variant.request)

			description := fmt.Sprintf("%s with %.300v", operation.ID, fmt.Sprint(variant.request))
			assert.Less(t, response.Status, http.StatusInternalServerError, description)
			if f.hasChanges() {
				assert.Equal(t, http.StatusOK, f.getAuthorizedClient(row).Sync("").Status, "sync after %s", description)
			}
		}
	})
}

func TestMalformedBodyIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bodies := []string{``, `{"name":`, `{}{}`, `name=Maya`, "\xff\xfe", `null`, `[]`, `1e999`, strings.Repeat("[", 16_000)}

	f.forEachOperation(func(operation operation, row operationRow) {
		if operation.bodySchema.Properties == nil {
			return
		}
		for _, body := range bodies {
			response := f.getAuthorizedClient(row).Send(operation.method, operation.formatURL(row.request.parameters), testserver.RawBody(body))

			assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.Status, "%s with %.20q", operation.ID, body)
			require.False(t, f.hasChanges(), "%s with %.20q", operation.ID, body)
		}
	})
}

func TestOversizedBodyIsRefusedBeforeItIsRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.forEachOperation(func(operation operation, row operationRow) {
		conn, err := net.Dial("tcp", f.server.Listen())
		require.NoError(t, err)
		defer func() { require.NoError(t, conn.Close()) }()

		_, err = fmt.Fprintf(conn, "%s %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Length: 16385\r\n\r\n",
			operation.method, operation.formatURL(row.request.parameters), f.getAuthorizedClient(row).Token)
		require.NoError(t, err)

		response, err := http.ReadResponse(bufio.NewReader(conn), nil)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode, operation.ID)
		assert.False(t, f.hasChanges(), operation.ID)
	})
}

// getAuthorizedClient returns the client of the highest role for which the request of row succeeds.
func (f *fixture) getAuthorizedClient(row operationRow) *testserver.Client {
	role := admin
	for row.expectedStatuses[role] >= http.StatusBadRequest {
		role--
	}
	return f.clients[role]
}

func listInvalidVariants(operation operation, valid request) []variant {
	variants := listVariants(operation, valid, schema.listInvalidStrings, schema.listInvalidValues)
	for _, name := range operation.bodySchema.Required {
		variants = append(variants, variant{name, valid.withoutField(name)}, variant{name, valid.withField(name, nil)})
	}
	if valid.body != nil {
		variants = append(variants, variant{"unknownField", valid.withField("unknownField", true)})
	}
	return variants
}

func listVariants(operation operation, valid request, listParameterValues func(schema) []string, listFieldValues func(schema) []any) []variant {
	var variants []variant
	for _, parameter := range operation.Parameters {
		for _, value := range listParameterValues(parameter.Schema) {
			variants = append(variants, variant{parameter.Name, valid.withParameter(parameter.Name, value)})
		}
	}
	for name, property := range operation.bodySchema.Properties {
		for _, value := range listFieldValues(property) {
			variants = append(variants, variant{name, valid.withField(name, value)})
		}
	}
	return variants
}

// listNamedFields returns each field that a Problem names, without any array index.
func listNamedFields(t *testing.T, response *testserver.Response) []string {
	var decoded problem.Problem
	require.NoError(t, json.Unmarshal([]byte(response.Body), &decoded))
	var names []string
	for _, fieldError := range decoded.Errors {
		name, _, _ := strings.Cut(fieldError.Field, "[")
		names = append(names, name)
	}
	return slices.Compact(names)
}
